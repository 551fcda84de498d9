import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/metrics';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

interface SelectRowProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; description?: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the dialog open after a selection, so that options can be previewed. */
  staysOpen?: boolean;
}

/** A setting's row, which opens a dialog of its options. */
export function SelectRow<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  staysOpen = false,
}: SelectRowProps<Value>) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <ListRow
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={label}
          onClose={closeDialog}
          footer={
            staysOpen && (
              <Button label={t('common.done')} onPress={closeDialog} />
            )
          }>
          <View role="radiogroup" aria-label={label} style={styles.options}>
            {options.map(option => (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                label={option.label}
                description={option.description}
                trailing={option.value === value && <Icon icon={faCheck} />}
                onPress={() => {
                  onChange(option.value);
                  setIsOpen(staysOpen);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({options: {gap: spacing.sm}});
