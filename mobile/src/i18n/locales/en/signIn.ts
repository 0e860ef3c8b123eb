export const signIn = {
  appName: 'Wend',
  headline: 'A new walk,\nevery time.',
  tagline: 'Pick a distance. Wend finds the way past the places you like.',
  emailLabel: 'E-mail address',
  sendCode: 'Send me a code',
  sending: 'Sending…',
  sessionExpired: 'You were signed out. Sign in again to pick up your walks.',
  codeTitle: 'Check your e-mail',
  codeDetail: 'We sent a six-digit code to {{email}}. It lasts 10 minutes.',
  codeLabel: 'Six-digit code',
  submitCode: 'Sign in',
  resend: 'Send a new code',
  resendCountdown: 'Send a new code in {{seconds}} s',
  codeResent: 'A new code is on its way',
  changeEmail: 'Use another e-mail address',
  errors: {
    invalid_email: 'That doesn’t look like an e-mail address',
    code_incorrect: 'Code incorrect',
    code_expired: 'That code has expired. Send a new one.',
    too_many_attempts: 'Too many tries. Send a new code.',
    email_unavailable: 'We couldn’t send the e-mail. Please try again soon.',
    native_token_invalid: 'That sign-in didn’t work. Try your e-mail instead.',
  },
} as const;

export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  locationTitle: 'Start from your door',
  locationReason:
    'Wend uses your location to start walks where you are, guide you along them and record where you went.',
  requestLocation: 'Continue',
  notNow: 'Not now',
  deniedTitle: 'Location is off',
  deniedDetail:
    'You can still plan walks from any street or place. Turn location on when you want directions or a recording.',
  setStartManually: 'Set start point manually',
  openSettings: 'Open system settings',
  preferencesTitle: 'What do you like to walk past?',
  preferencesDetail: 'Pick any, or none for a bit of everything.',
  finish: 'Plan a walk',
} as const;
