import { limits } from '../../../../domain/limits';

export const auth = {
  signOut: { action: 'Sign out', title: 'Sign out?', body: 'You will need a new code to sign in again.' },
  signIn: {
    title: 'Sign in',
    tagline: 'Book a tanker at a fair, known price.',
    mobile: 'Mobile number',
    mobileHint: 'We will text you a code to sign in.',
    send: 'Send code',
    haveCode: 'I have a code',
    keep: 'Keep me signed in on this device',
    ended: 'You were signed out, because your session expired or was ended. Sign in again to go on.',
    codeFor: 'Enter the code for',
    totp: 'Code from your authenticator app',
    totpHint: 'An administrator needs this second code too.',
    codeTitle: 'Enter your code',
    sentTo: 'We sent a text to',
    code: `${limits.codeDigits}-digit code`,
    resend: 'Send a new code',
    resendIn: (wait: string) => `Send a new code in ${wait}`,
    locked: (wait: string) => `Too many wrong codes. Sign-in is locked for ${wait}.`,
  },
  demo: {
    accounts: 'Demo accounts',
    accountsHint: 'Pick one, or type any other mobile number to register.',
    texts: 'Texts that would have gone out',
    pushes: 'Pushes that would have gone out',
    noTexts: 'None yet. The demo sends nothing; texts appear here.',
    totp: (code: string) => `Their authenticator app would show ${code}.`,
    useCode: 'Use this code',
  },
  register: {
    title: 'Register',
    name: 'Full name',
    existingNo: 'Consumer number on your water bill (optional)',
    existingNoHint: 'Staff see it as a reference. You get a new number for this app.',
  },
};
