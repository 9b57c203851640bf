import { joined } from '../../i18n/text';
import { farmerNameOf } from '../../plots/lots/coverage';

export const STATUS_TONES = {
  covered: 'ok', blocked: 'error', 'no-plot': 'warning', unknown: 'error', ambiguous: 'warning',
};

export const statusName = (t, status, commodity) => (
  t(`lots.statuses.${status}`, { commodity: t(`commodities.${commodity}`).toLowerCase() })
);

const codeOfLine = (t, { holders, entries: [{ code, row }] }) => holders[0]?.codes[0] ?? (code || t('lots.row', { row }));

export const titleOfLine = (t, line) => joined(codeOfLine(t, line), farmerNameOf(line));

/** Of a lot or a revision. */
export const harvestText = ({ t, date }, { harvestFrom, harvestTo }) => (
  harvestFrom && t('lots.period', { from: date(harvestFrom), to: date(harvestTo) })
);

export const revisionName = (t, lot, revision) => t('lots.revision', { number: lot.revisions.indexOf(revision) + 1 });
