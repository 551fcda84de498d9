import {StyleSheet, View} from 'react-native';

import {AppSlider, type AppSliderProps} from './AppSlider';
import {AppText} from './AppText';
import {Row} from './Row';

/** A slider under its label and value. */
export function SliderRow(props: AppSliderProps) {
  return (
    <View>
      <Row>
        <AppText weight="medium" style={styles.label}>
          {props.label}
        </AppText>
        <AppText variant="label" weight="semibold" color="secondaryText">
          {props.valueText}
        </AppText>
      </Row>
      <AppSlider {...props} />
    </View>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});
