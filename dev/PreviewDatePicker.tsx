import type { CSSProperties, ReactNode } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker';
import { FONT_FAMILY } from '@/theme/typography';

const CONTROL_STYLE: CSSProperties = { minHeight: 44, padding: '0 12px', font: 'inherit' };

/** The browser's date input, in place of the native picker. */
export function PreviewDatePicker(props: DatePickerProps): ReactNode {
  const { date, minimumDate, maximumDate, colorScheme, colors, labels, onConfirm, onCancel } =
    props;
  const buttonStyle = { ...CONTROL_STYLE, border: 0, background: 'none', color: colors.accent };

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: colors.scrim }}>
        <form
          action={(formData) => onConfirm(String(formData.get('date')))}
          style={{
            padding: 20,
            borderRadius: 20,
            background: colors.card,
            color: colors.text,
            colorScheme,
            font: `16px ${FONT_FAMILY.semibold}`,
          }}
        >
          <label style={{ display: 'grid', gap: 12, width: 240 }}>
            {labels.title}
            <input
              type="date"
              name="date"
              required
              defaultValue={date}
              min={minimumDate}
              max={maximumDate ?? '9999-12-31'}
              style={CONTROL_STYLE}
            />
          </label>
          <div style={{ marginTop: 12, textAlign: 'right' }}>
            <button type="button" onClick={onCancel} style={buttonStyle}>
              {labels.cancel}
            </button>
            <button style={buttonStyle}>{labels.confirm}</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
