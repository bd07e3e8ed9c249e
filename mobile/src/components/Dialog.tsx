import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { useCommonText } from '../i18n/text/common';
import { space } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Card } from './Stack';

interface Question {
  title: string;
  body?: string;
  yes: string;
  /** "Back" unless given. */
  no?: string;
  danger?: boolean;
}

const useAsked = create<{ question?: Question; answer?: (yes: boolean) => void }>(() => ({}));

/** Asks before something that cannot be undone. `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsked.setState({}, true);
      resolve(yes);
    };
    useAsked.setState({ question, answer });
  });
}

export function DialogHost(): ReactNode {
  const t = useCommonText();
  const { question, answer } = useAsked();
  if (!question || !answer) return null;
  return (
    <Overlay label={question.title} onClose={() => answer(false)} style={styles.place}>
      <Card style={styles.card}>
        <AppText variant="heading" role="heading">
          {question.title}
        </AppText>
        {!!question.body && <AppText color="muted">{question.body}</AppText>}
        <Button
          label={question.yes}
          kind={question.danger ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button label={question.no ?? t('back')} kind="secondary" onPress={() => answer(false)} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'center', padding: space.gutter },
  card: { padding: space.gutter },
});
