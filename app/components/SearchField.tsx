import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';

import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (query: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const {t} = useTranslation();

  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <Icon icon={faMagnifyingGlass} size={16} color="secondaryText" />
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={faXmark}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
