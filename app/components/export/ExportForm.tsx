import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import {countSheets, LAYOUTS_BY_KIND} from '../../domain/print/layouts';
import {getRegionPaper, type Paper} from '../../domain/print/paper';
import type {Item} from '../../domain/records';
import {useExportPdf} from '../../hooks/useExportPdf';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {DiskFullError} from '../../services/files/DiskFullError';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {FieldError} from '../FieldError';
import {OptionCards} from '../OptionCards';
import {columnStyles} from '../Screen';
import {SegmentedControl} from '../SegmentedControl';
import {ExportProgressDialog} from './ExportProgressDialog';
import {SheetPreview} from './SheetPreview';

const PAPERS: Paper[] = ['letter', 'a4'];
const OPTION_PREVIEW_HEIGHT = 72;
/** The large preview's share of the window height; compact when it sits above layout options. */
const PREVIEW_RATIO = 0.46;
const COMPACT_PREVIEW_RATIO = 0.33;

export function ExportForm({item}: {item: Item}) {
  const {t} = useTranslation();
  const {locale} = useServices();
  const {height} = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const layouts = LAYOUTS_BY_KIND[item.kind];
  const hasOptions = layouts.length > 1;
  const [layout, setLayout] = useState(layouts[0]);
  const [paper, setPaper] = useState(() =>
    getRegionPaper(locale.getRegionCode()),
  );
  const {progress, error, missingPictureCount, startExport, cancelExport} =
    useExportPdf(item);

  // With one layout there is nothing to choose, so the export starts at once.
  const startWithoutOptions = useEffectEvent(() => {
    if (!hasOptions) {
      startExport({layout, paper});
    }
  });
  useEffect(() => startWithoutOptions(), []);

  return (
    <>
      <ScrollView
        contentContainerStyle={[
          columnStyles.scrollContent,
          isLandscape && styles.columns,
        ]}>
        <View style={[styles.preview, isLandscape && styles.previewColumn]}>
          <SheetPreview
            item={item}
            layout={layout}
            paper={paper}
            height={
              height *
              (hasOptions && !isLandscape
                ? COMPACT_PREVIEW_RATIO
                : PREVIEW_RATIO)
            }
          />
          <AppText
            role="heading"
            variant="subtitle"
            align="center"
            style={styles.title}>
            {item.title}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {t('export.sheetCount', {
              count: countSheets(layout, item.entries.length),
            })}
          </AppText>
        </View>
        <Card style={isLandscape && styles.optionsColumn}>
          {hasOptions && (
            <OptionCards
              label={t('export.layout')}
              value={layout}
              onChange={setLayout}
              options={layouts.map(value => ({
                value,
                label: t(`export.layouts.${value}.label`),
                renderPreview: () => (
                  <SheetPreview
                    item={item}
                    layout={value}
                    paper={paper}
                    height={OPTION_PREVIEW_HEIGHT}
                  />
                ),
              }))}
            />
          )}
          <AppText variant="label" color="secondaryText" align="center">
            {t(`export.layouts.${layout}.description`)}
          </AppText>
          <SegmentedControl
            label={t('export.paper')}
            value={paper}
            onChange={setPaper}
            options={PAPERS.map(value => ({
              value,
              label: t(`export.papers.${value}`),
            }))}
          />
        </Card>
      </ScrollView>
      <View style={[columnStyles.column, styles.footer]}>
        {error && (
          <FieldError
            message={t(
              error instanceof DiskFullError
                ? 'export.storageFull'
                : 'export.failed',
            )}
          />
        )}
        {!error && missingPictureCount > 0 && (
          <AppText role="alert" variant="label" color="secondaryText">
            {t('export.missingPictures', {count: missingPictureCount})}
          </AppText>
        )}
        <Button
          icon={faArrowUpFromBracket}
          label={t(error ? 'common.retry' : 'export.share')}
          onPress={() => startExport({layout, paper})}
        />
      </View>
      {progress && (
        <ExportProgressDialog progress={progress} onCancel={cancelExport} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  previewColumn: {flex: 2},
  optionsColumn: {flex: 3, padding: spacing.md, gap: spacing.sm},
  preview: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  title: {maxWidth: '100%', marginTop: spacing.md},
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
