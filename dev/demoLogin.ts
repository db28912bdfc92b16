export const DEMO_PROFILE_NAME = 'Famille Martin';
export const DEMO_PASSWORD = 'testpass1';
