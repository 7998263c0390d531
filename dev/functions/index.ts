import { createFunctions } from '@functions/createFunctions';

import { createDevDependencies } from './dependencies';

module.exports = createFunctions(createDevDependencies);
