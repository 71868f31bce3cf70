/** Version of the stored format, on every Firestore document and every value on the device. */
export const FORMAT_VERSION = 1;

/** Date of the privacy policy and terms that a user accepts at sign-in. */
export const TERMS_VERSION = '2027-01-10';

export const FUNCTIONS_REGION = 'asia-east2';
