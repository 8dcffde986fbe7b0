import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/components/layout';
import { confirmAction, IconButton, QueryState } from '@/components/ui';
import { KEYBOARD_TAP_PROPS } from '@/components/ui/legend-list-props';
import { SubmitBar } from '@/components/ui/SubmitBar';
import { type AssistantTurn, QUESTION_MAX_LENGTH } from '@/contract/assistant';
import { useAskQuestion, useAssistantTurns, useClearAssistantHistory } from '@/lib/hooks/query/assistant';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { HAS_MOUSE } from '@/lib/pointer';
import { Suggestions } from '../components/Suggestions';
import { TurnView, type TurnViewProps } from '../components/TurnView';

type TurnRow = TurnViewProps & { id: string };

function ClearHistoryButton(): ReactNode {
  const { t } = useTranslation();
  const clearing = useClearAssistantHistory();

  async function handlePress(): Promise<void> {
    const options = {
      title: t('assistant.clearTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await confirmAction(options)) clearing.mutate();
  }

  return <IconButton icon="trash-outline" label={t('assistant.clear')} onPress={handlePress} />;
}

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const listRef = useRef<LegendListRef>(null);
  const history = useAssistantTurns();
  const askMutation = useAskQuestion();
  const canAsk = useIsOnline() && !askMutation.isPending;

  function submitQuestion(question: string): void {
    setText('');
    askMutation.mutate(question, { onError: () => setText((current) => current || question) });
    void listRef.current?.scrollToEnd();
  }

  function renderTurns(turns: AssistantTurn[]): ReactNode {
    const rows: TurnRow[] = turns.map((turn) => ({
      id: String(turn.id),
      question: turn.question,
      answer: turn,
    }));
    if (askMutation.isPending) rows.push({ id: 'pending', question: askMutation.variables });
    if (rows.length === 0) return <Suggestions disabled={!canAsk} onSelect={submitQuestion} />;
    return (
      <LegendList
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TurnView question={item.question} answer={item.answer} />}
        onStartReached={history.loadMore}
        {...KEYBOARD_TAP_PROPS}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        style={{ flex: 1 }}
      />
    );
  }

  const actions = Boolean(history.data?.length) && <ClearHistoryButton />;
  return (
    <Screen
      header={
        <Header
          title={t('destinations.assistant')}
          leading="backOnPhone"
          backHref="/more"
          actions={actions}
        />
      }
      footer={
        <SubmitBar
          label={t('assistant.inputLabel')}
          submitLabel={t('assistant.ask')}
          value={text}
          maxLength={QUESTION_MAX_LENGTH}
          autoFocus={HAS_MOUSE}
          disabled={!canAsk}
          onChangeText={setText}
          onSubmit={() => submitQuestion(text)}
        />
      }
    >
      <QueryState query={history}>{renderTurns}</QueryState>
    </Screen>
  );
}
