/** The region of the functions. Create the Firestore database in the same one. */
export const REGION = 'europe-west3';

export const APP_SCHEME = 'verkac';
export const APP_ID = 'app.verkac';
