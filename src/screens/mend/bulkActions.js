import {
  AcceptSheet, AxesSheet, HoldSheet, ReleaseSheet, TakeBackSheet,
} from './decisionSheets';

/**
 * What can be mended in some selected farms. A `Sheet` takes `{ siteId, farms, code, onDone, onClose }`, and
 * a `route` the params `{ siteId, farmIds }`.
 */
export const MEND_ACTIONS = [
  { name: 'accept', icon: 'check-circle-outline', Sheet: AcceptSheet },
  { name: 'takeBack', icon: 'undo-variant', Sheet: TakeBackSheet },
  { name: 'hold', icon: 'hand-back-right-outline', Sheet: HoldSheet },
  { name: 'release', icon: 'lock-open-variant-outline', Sheet: ReleaseSheet },
  { name: 'axes', icon: 'swap-horizontal', Sheet: AxesSheet },
  { name: 'repair', icon: 'auto-fix', route: 'Repairs' },
  { name: 'merge', icon: 'set-merge', route: 'Doubles' },
].map((action) => ({ ...action, labelKey: `mend.${action.name}.action` }));
