import {deleteApp, getApps} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

afterAll(() =>
  Promise.all(
    getApps().map(async app => {
      await getFirestore(app).terminate();
      await deleteApp(app);
    }),
  ),
);
