import {yupResolver} from '@hookform/resolvers/yup';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useEffect} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {boolean, mixed, number, object, string, type InferType} from 'yup';

import {
  MAX_STEPS_PER_SCREEN,
  MAX_TITLE_LENGTH,
  MIN_STEPS_PER_SCREEN,
} from '../constants/limits';
import type {Entry, Item, ScheduleFormat} from '../domain/records';
import {createTextSchema} from './createTextSchema';
import {useDiscardGuard} from './useDiscardGuard';
import {useSaveItem} from './useItems';

function createItemSchema(t: TFunction) {
  return object({
    title: createTextSchema(t, MAX_TITLE_LENGTH).required(
      t('validation.titleRequired'),
    ),
    learnerId: string().nullable().defined(),
    // Each entry is validated by the dialog that adds or edits it.
    entries: mixed<Entry[]>().required(),
    // Only a schedule has these.
    defaultFormat: string<ScheduleFormat>(),
    stepsPerScreen: number()
      .min(MIN_STEPS_PER_SCREEN)
      .max(MAX_STEPS_PER_SCREEN),
    resetsDaily: boolean(),
  });
}

type ItemFormValues = InferType<ReturnType<typeof createItemSchema>>;

export type ItemFormControl = Control<ItemFormValues>;

/** The editor's form. It guards unsaved changes, and leaves the screen after a save. */
export function useItemForm(item: Item, isNew: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mutate: saveItem, isPending, isSuccess} = useSaveItem();
  const {control, handleSubmit, formState} = useForm<ItemFormValues>({
    defaultValues: item,
    resolver: yupResolver(createItemSchema(t)),
  });
  const {kind} = item;

  useDiscardGuard(formState.isDirty && !isSuccess);

  useEffect(() => {
    if (isSuccess) {
      navigation.dispatch(
        isNew ? StackActions.popTo('ItemList', {kind}) : StackActions.pop(),
      );
    }
  }, [isNew, isSuccess, kind, navigation]);

  return {
    control,
    isSaving: isPending || isSuccess,
    submitForm: (onInvalid: () => void) =>
      handleSubmit(values => saveItem({...item, ...values}), onInvalid)(),
  };
}
