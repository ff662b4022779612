import { useRef } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCount } from '../../../functions/domain/text.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { Screen, ScrollBody } from '../app/Screen.js';
import { Button } from '../base/Button.js';
import { Column, Divider, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { BookingField } from './BookingField.js';
import { FORM_LAYOUTS } from './formLayouts.js';
import { TypeSelector } from './TypeSelector.js';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.1;
const ERROR_SCROLL_MARGIN = 8;

function FieldRow({ form, names, ref }) {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  if (names[0] === 'duration' && !form.duration) return null;
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[
        styles.row,
        isSideBySide && styles.sideBySide,
        names[0].endsWith('Tz') && styles.zone,
      ]}
    >
      {names.map((name) => (
        <Column key={name} isFlexible={isSideBySide}>
          <BookingField form={form} name={name} />
        </Column>
      ))}
    </View>
  );
}

/**
 * The screen of `form`, from `useBookingForm`. `onSubmit` receives valid booking content, and
 * `children` go above the fields. Other props go to Screen.
 */
export function BookingForm({
  form,
  submitTitle,
  onSubmit,
  secondaryAction,
  children,
  ...screenProps
}) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const rowViewsRef = useRef({});
  const { type } = form.completedValues;
  const { essentialRows, optionalRows } = FORM_LAYOUTS[type];

  function revealFirstError(errors) {
    const names = [...essentialRows, ...optionalRows].find((row) =>
      row.some((name) => errors[name]),
    );
    const errorCount = formatCount(Object.keys(errors).length, 'field');
    AccessibilityInfo.announceForAccessibility(`Not saved. Check ${errorCount}.`);
    rowViewsRef.current[names[0]].measureLayout(contentRef.current, (left, top) =>
      scrollRef.current.scrollTo({ y: top - ERROR_SCROLL_MARGIN, animated: !isMotionReduced }),
    );
  }

  const [submitForm, isSubmitting] = useAsyncAction(() => {
    Keyboard.dismiss();
    return form.submitForm(onSubmit, revealFirstError);
  });

  const renderRow = (names) => (
    <FieldRow
      key={names.join()}
      form={form}
      names={names}
      ref={(view) => {
        rowViewsRef.current[names[0]] = view;
      }}
    />
  );

  return (
    <Screen
      {...screenProps}
      footer={<Button title={submitTitle} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ScrollBody ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
          <TypeSelector value={type} onChange={(nextType) => form.changeValue('type', nextType)} />
          {essentialRows.map(renderRow)}
          <Row style={styles.sectionHeader}>
            <Text variant="strong" role="heading">
              Optional details
            </Text>
            <Divider style={styles.rule} />
          </Row>
          {optionalRows.map(renderRow)}
          {secondaryAction}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  row: { gap: 10 },
  sideBySide: { flexDirection: 'row' },
  // A zone belongs to the date and time above it.
  zone: { marginTop: -12, marginBottom: -4 },
  sectionHeader: { marginTop: 6, marginLeft: 4 },
  rule: { flex: 1 },
});
