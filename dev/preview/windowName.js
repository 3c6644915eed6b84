/** A window with this name shows the phone alone. Unlike a URL, the name survives navigation. */
export const PHONE_WINDOW_NAME = 'phone';
