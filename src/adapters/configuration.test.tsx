import { readConfiguration } from './configuration';

describe('readConfiguration', () => {
  it('throws an error that names the missing variable', () => {
    delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;

    expect(readConfiguration).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
  });
});
