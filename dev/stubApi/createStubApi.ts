import { createServer, type Server, type ServerResponse } from 'node:http';

import type { ErrorResponse } from '@/api/types';

import { buildCannedResponses } from './cannedResponses';

type Responder = (response: ServerResponse, path: string) => void;

const RESPONDERS: Record<string, Responder> = {
  serve: sendCannedResponse,
  fail: (response) => sendError(response, 500, { code: 'INTERNAL_ERROR', message: 'mode is fail' }),
  stall: () => {},
  refuse: (response) =>
    sendError(response, 401, { code: 'UNAUTHORIZED', message: 'mode is refuse' }),
  disconnect: (response) => response.destroy(),
  'captive-portal': (response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Camping Wi-Fi</h1>'),
};

export const STUB_API_MODES = Object.keys(RESPONDERS);

/** Creates a stand-in for the API. `PUT /mode/MODE` selects how it answers later requests. */
export function createStubApi(): Server {
  let sendResponse: Responder = sendCannedResponse;

  return createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const selectedResponder = RESPONDERS[pathname.replace('/mode/', '')];
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Allow-Headers', '*, Authorization');

    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (request.method === 'PUT' && selectedResponder) {
      sendResponse = selectedResponder;
      response.writeHead(204).end();
    } else {
      sendResponse(response, pathname);
    }
  });
}

function sendCannedResponse(response: ServerResponse, path: string): void {
  const bodies: Record<string, unknown> = buildCannedResponses(Date.now());
  if (path in bodies) sendJson(response, 200, bodies[path]);
  else sendError(response, 404, { code: 'NOT_FOUND', message: `${path} has no canned response` });
}

function sendError(response: ServerResponse, status: number, error: ErrorResponse): void {
  sendJson(response, status, error);
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
