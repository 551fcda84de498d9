import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Credit, SourceCredit} from '../../content/credits';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Dialog} from '../Dialog';

interface CreditDialogProps {
  credit: Credit & Partial<SourceCredit>;
  onClose: () => void;
}

/** Drops the line breaks and rules with which a license file is laid out for 80 columns. */
function reflowText(text: string): string {
  return text
    .replace(/-{4,}/g, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

/** Addresses are selectable text and not links, so that no tap leaves the app. */
export function CreditDialog({credit, onClose}: CreditDialogProps) {
  const {t} = useTranslation();
  const {name, author, usage, license, licenseUrl, licenseText, sourceUrl} =
    credit;

  return (
    <Dialog title={name} onClose={onClose}>
      <CreditField label={t('credits.author')} text={author} />
      {usage !== undefined && (
        <CreditField label={t('credits.usage')} text={usage} />
      )}
      <CreditField label={t('credits.source')} text={sourceUrl} />
      <CreditField
        label={t('credits.license')}
        text={licenseUrl ? `${license}\n${licenseUrl}` : license}
      />
      {licenseText && (
        <AppText variant="caption" color="secondaryText">
          {reflowText(licenseText)}
        </AppText>
      )}
      <Button variant="outline" label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

function CreditField({label, text}: {label: string; text: string}) {
  return (
    <View>
      <AppText variant="label" weight="semibold" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="label" selectable>
        {text}
      </AppText>
    </View>
  );
}
