/** An account that the run scripts create on the Auth emulator. The dev app fills it with demo data. */
export const DEMO_LOGIN = { uid: 'demo', email: 'demo@qirsh.test', password: 'qirsh-demo' };
