import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../app');

function listRoles(fileName) {
  if (fileName.includes('(auth)')) return ['signedOut'];
  if (fileName.includes('(staff)')) return ['coach'];
  return /\(tabs\)|\[runId\]/.test(fileName) ? ['coach', 'player'] : ['player'];
}

/** Every route file in app/, as a path pattern such as `/runs/[runId]`, once for each role that has its own view of it. */
export const APP_ROUTES = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((fileName) => /(^|\/)[^_+/][^/]*\.tsx$/.test(fileName))
  .flatMap((fileName) => {
    const pattern = `/${fileName.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`;
    return listRoles(fileName).map((role) => ({ pattern, role }));
  });

export function buildRoutePath(pattern, params) {
  return pattern.replace(/\[(\w+)\]/g, (_match, name) => params[name]);
}
