import { createStubApi, STUB_API_MODES } from './createStubApi';

const PORT = 8010;
const url = `http://127.0.0.1:${PORT}`;

createStubApi().listen(PORT, '127.0.0.1', () =>
  console.log(`
  App preview   http://localhost:8081/preview.html?api=${url}
  Change mode   curl -X PUT ${url}/mode/MODE
  Modes         ${STUB_API_MODES.join(', ')}
`),
);
