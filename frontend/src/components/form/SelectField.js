import { StyleSheet, View } from 'react-native';
import { choose } from '../../context/dialogs';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** A field that shows `text` and opens a picker. With `onClear`, a chosen value can be taken away. */
export function PickerField({ label, error, hint, text, placeholder = 'Choose', icon, onPress, onClear }) {
  const field = useFieldStyles();
  const clearable = Boolean(text && onClear);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={[field.box, styles.box, Boolean(error) && field.invalid]}>
        <Touchable label={`${label}: ${text ?? placeholder}`} onPress={onPress} style={styles.opener}>
          <Text tone={text ? 'text' : 'soft'} style={styles.text}>
            {text ?? placeholder}
          </Text>
          {!clearable && <Icon name={icon} tone="soft" />}
        </Touchable>
        {clearable && (
          <IconButton
            label={`Clear ${label}`}
            icon="close-circle"
            tone="soft"
            style={field.endButton}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

/** One of `options`, `[{ value, label, detail, icon }]`, chosen in a sheet. */
export function SelectField({ options, value, onChange, ...field }) {
  async function open() {
    const chosen = await choose({ title: field.label, options, selected: value ?? null });
    if (chosen !== null) onChange(chosen);
  }
  return (
    <PickerField
      icon="chevron-down"
      text={options.find((option) => option.value === value)?.label}
      onPress={open}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: 0 },
  opener: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, paddingVertical: 10, fontSize: 16 },
});
