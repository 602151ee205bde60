/** Where a call that changes something stands. `unsure` means that neither it nor any check was answered. */
export type ActPhase = 'idle' | 'sending' | 'checking' | 'unsure';

/** `lost` means that the server, asked afterwards, had not seen the PIN. */
export type PinAnswer = 'wrong' | 'lost';

/** Why Use Offer opens. `resume` follows a kill of the app, and so does `check`, when a PIN was on its way. */
export type UseIntent = 'start' | 'resume' | 'check';
