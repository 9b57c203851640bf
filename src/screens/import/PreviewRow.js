import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../components/display/Badge';
import { commodityName, fieldName } from '../../components/fields/choices';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { changeText } from '../../plots/formats/import/changeText';
import { selectSummary } from '../../redux/sitesSlice';
import { space } from '../../themes/theme';
import RepairPicture from '../mend/RepairPicture';
import ReportRow from './ReportRow';
import { groupOf, ROW_GROUPS } from './rowGroups';

const wordsFor = ({
  t, number, area, date,
}) => ({
  geometry: (type) => t(`geometry.${type ?? 'unmapped'}`).toLowerCase(),
  commodity: (commodity) => t(`commodities.${commodity}`),
  unit: (unit) => t(`unitSymbols.${unit}`),
  moved: (metres) => t('import.pointMoves', { metres }),
  number,
  area,
  date,
});

/** One of the rows of ROW_GROUPS. */
const PreviewRow = ({ row, isWide }) => {
  const text = useText();
  const { t, size, message } = text;
  const {
    farm, before, changes = [], stays = [], entry,
  } = row;
  const otherSite = useSelector((state) => (
    entry?.isElsewhere && selectSummary(state, entry.known.siteId)?.site.name
  ));
  const group = groupOf(row);
  const changeOf = (field, after) => t('import.change', {
    field: fieldName(t, field),
    change: changeText(field, before, after, wordsFor(text)),
  });
  const facts = [
    (farm ?? entry?.plot)?.plotId,
    farm && commodityName(t, farm),
    farm?.declaredSize && size(farm.declaredSize, farm.sizeUnit),
    otherSite && t('import.inSite', { site: otherSite }),
  ];
  return (
    <ReportRow
      row={row.row}
      name={row.name || t('import.noName')}
      facts={joined(...facts)}
      badge={<Badge tone={ROW_GROUPS[group].tone} label={t(`import.statuses.${group}`)} />}
      changes={changes.map((field) => changeOf(field, farm))}
      notes={[
        ...stays.map(({ field, reason, proposed }) => t(`import.stays.${reason}`, { change: changeOf(field, proposed) })),
        ...row.findings.map((finding) => message(finding)),
      ]}
      isWide={isWide}
      style={styles.row}
    >
      {row.repairOf && farm?.repaired && <RepairPicture before={[row.repairOf]} after={[farm]} height={80} />}
    </ReportRow>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
});

export default memo(PreviewRow);
