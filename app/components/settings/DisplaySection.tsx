import {faCircleHalfStroke} from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {faSun} from '@fortawesome/free-solid-svg-icons/faSun';
import {useTranslation} from 'react-i18next';

import {usePreferences} from '../../context/PreferencesContext';
import {AppText} from '../AppText';
import {OptionCards} from '../OptionCards';
import {SectionCard} from '../SectionCard';
import {SwitchRow} from '../SwitchRow';

const themeChoices = [
  {value: 'auto', icon: faCircleHalfStroke},
  {value: 'light', icon: faSun},
  {value: 'dark', icon: faMoon},
] as const;

const textSizes = [
  {value: 'small', sampleFontSize: 14},
  {value: 'medium', sampleFontSize: 19},
  {value: 'large', sampleFontSize: 24},
] as const;

export function DisplaySection() {
  const {t} = useTranslation();
  const {preferences, updatePreferences} = usePreferences();

  return (
    <SectionCard icon={faPalette} title={t('settings.display')}>
      <OptionCards
        label={t('settings.theme')}
        options={themeChoices.map(({value, icon}) => ({
          value,
          icon,
          label: t(`settings.themes.${value}`),
        }))}
        value={preferences.theme}
        onChange={theme => updatePreferences({theme})}
      />
      <OptionCards
        label={t('settings.textSize')}
        options={textSizes.map(({value, sampleFontSize}) => ({
          value,
          label: t(`settings.textSizes.${value}`),
          renderPreview: color => (
            <AppText
              weight="bold"
              color={color}
              allowFontScaling={false}
              style={{fontSize: sampleFontSize, lineHeight: 28}}>
              {t('settings.textSample')}
            </AppText>
          ),
        }))}
        value={preferences.textSize}
        onChange={textSize => updatePreferences({textSize})}
      />
      <SwitchRow
        label={t('settings.highContrast')}
        value={preferences.highContrast}
        onChange={highContrast => updatePreferences({highContrast})}
      />
    </SectionCard>
  );
}
