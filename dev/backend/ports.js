export const PROJECT_ID = 'demo-xincheng';

/** Ports of `npm run dev`. Tests, screenshots and benchmarks take free ports instead. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  partner: 5050,
  expo: 8081,
};
