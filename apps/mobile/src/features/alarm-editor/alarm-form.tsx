import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ScrollView, type ViewProps } from 'react-native';

import type { AlarmDraft } from '@/domain/alarm';
import type { FieldErrors } from '@/domain/validation';
import { FieldError } from '@/ui/field-error';
import { FormScreen } from '@/ui/form-screen';
import { spacing } from '@/ui/tokens';

/** The fields to which the controls can give an invalid value, in screen order. */
const FIELDS_WITH_ERRORS = ['days', 'onceDate', 'roster', 'altTime', 'label'] as const;

/** The room left above a revealed view, which shows the field that an error belongs to. */
const SCROLL_MARGIN = 120;

export type ViewInstance = ComponentRef<typeof View>;

type FormState = {
  errors: FieldErrors<AlarmDraft>;
  /** Each increase announces the errors again and scrolls to the first. */
  invalidSaveCount: number;
};

type FormContextValue = FormState & { scrollToView: (view: ViewInstance | null) => void };

const FormContext = createContext<FormContextValue | null>(null);

export function useAlarmForm(): FormContextValue {
  const form = use(FormContext);
  if (form === null) throw new Error('useAlarmForm requires an AlarmForm ancestor');
  return form;
}

type AlarmFormProps = FormState & { header: ReactNode; footer: ReactNode; children: ReactNode };

/** The editor's scrolling layout. It supplies each `FormError` inside it with its message. */
export function AlarmForm({ errors, invalidSaveCount, header, footer, children }: AlarmFormProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);

  const scrollToView = useCallback((view: ViewInstance | null): void => {
    if (contentRef.current === null) return;
    view?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
    );
  }, []);

  return (
    <FormScreen header={header} footer={footer} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FormContext value={{ errors, invalidSaveCount, scrollToView }}>{children}</FormContext>
      </View>
    </FormScreen>
  );
}

type FormErrorProps = { field: (typeof FIELDS_WITH_ERRORS)[number]; style?: ViewProps['style'] };

export function FormError({ field, style }: FormErrorProps): ReactElement | null {
  const { errors, invalidSaveCount, scrollToView } = useAlarmForm();
  const viewRef = useRef<ViewInstance>(null);

  const revealFirstError = useEffectEvent(() => {
    if (FIELDS_WITH_ERRORS.find((name) => errors[name]) === field) scrollToView(viewRef.current);
  });
  useEffect(() => {
    if (invalidSaveCount > 0) revealFirstError();
  }, [invalidSaveCount]);

  if (!errors[field]) return null;
  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <FieldError key={invalidSaveCount} message={errors[field]} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
