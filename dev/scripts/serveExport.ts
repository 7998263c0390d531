import path from 'node:path';

import { startStaticServer } from '../server/staticServer';
import { PORTS } from '../settings';

void startStaticServer(path.resolve(__dirname, '../dist'), PORTS.exportedApp);
