import {compact, uniq} from 'es-toolkit';
import {deleteApp, getApps} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {recordIndexUsage} from '../indexes/indexUsage';

afterAll(async () => {
  const apps = getApps();
  await Promise.all(
    uniq(compact(apps.map(({options}) => options.projectId))).map(recordIndexUsage),
  );
  await Promise.all(apps.map(app => getFirestore(app).terminate()));
  await Promise.all(apps.map(deleteApp));
});
