import { extractSignInCode } from '../signInLink';

it.each([
  'https://limni.example.org/sign-in#code=a1b2',
  'limni://sign-in?code=a1b2',
  'Open <https://limni.example.org/sign-in#code=a1b2>.\n',
  'https://filter.example.org/?url=https%3A%2F%2Flimni.example.org%2Fsign-in%23code%3Da1b2&id=7',
])('extracts the code from %j', (text) => {
  expect(extractSignInCode(text)).toBe('a1b2');
});

it.each(['', 'https://limni.example.org/sign-in#code=', 'https://example.org/shop?code=a1b2'])(
  'returns null for %j',
  (text) => {
    expect(extractSignInCode(text)).toBeNull();
  },
);
