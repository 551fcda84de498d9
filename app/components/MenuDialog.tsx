import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/metrics';
import {Dialog} from './Dialog';
import {Icon, type IconDefinition} from './Icon';
import {ListRow} from './ListRow';

export interface MenuAction {
  label: string;
  onPress: () => void;
  icon?: IconDefinition;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  description?: string;
  isDestructive?: boolean;
}

/** `false` leaves an action out, so that a list can be written with `&&`. */
export type MenuActions = (MenuAction | false)[];

interface MenuDialogProps {
  title: string;
  actions: MenuActions;
  onClose: () => void;
}

/** A list of actions. Choosing one closes the dialog. */
export function MenuDialog({title, actions, onClose}: MenuDialogProps) {
  return (
    <Dialog title={title} onClose={onClose}>
      <View style={styles.list}>
        {actions
          .filter(action => action !== false)
          .map(({icon, leading, onPress, ...rowProps}, index) => (
            <ListRow
              key={index}
              {...rowProps}
              leading={
                leading ??
                (icon && (
                  <Icon
                    icon={icon}
                    size={20}
                    color={rowProps.isDestructive ? 'danger' : 'accent'}
                  />
                ))
              }
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
              style={styles.row}
            />
          ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: {marginVertical: -spacing.md},
  row: {gap: spacing.lg, paddingVertical: spacing.sm},
});
