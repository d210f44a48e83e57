import arrowDownLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowUpLine from '@iconify-icons/ri/arrow-up-s-line';
import closeLine from '@iconify-icons/ri/close-line';
import equalizerLine from '@iconify-icons/ri/equalizer-line';
import findReplaceLine from '@iconify-icons/ri/find-replace-line';
import searchLine from '@iconify-icons/ri/search-line';
import { clsx } from 'clsx';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput, useWindowDimensions, View } from 'react-native';

import { useEditor } from '@/hooks/editor/useEditor';
import { useEditorCommands } from '@/hooks/editor/useEditorCommands';
import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';
import { useKeyLayer } from '@/hooks/keyboard/useKeyLayer';
import { useApp, useAppStore } from '@/hooks/useApp';
import { hasSearchOption } from '@/lib/search/SearchQuery';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { FindInput } from './FindInput';
import { ReplaceControls } from './ReplaceControls';

/** From this window width in dp, a compact bar has Replace beside Find. */
const MIN_SINGLE_ROW_WIDTH = 600;

function MatchCount(): ReactNode {
  const matchCount = useAppStore('find', (state) => state.matches.length);
  const selectedIndex = useAppStore('find', (state) => state.selectedIndex);
  const matchNumber = selectedIndex + 1;
  return (
    <Text
      aria-live="polite"
      aria-label={matchCount === 0 ? 'No matches' : `Match ${matchNumber} of ${matchCount}`}
      variant="caption"
      tone={matchCount === 0 ? 'error' : 'mutedForeground'}
      className="pl-2"
    >
      {`${matchNumber}/${matchCount}`}
    </Text>
  );
}

/** Adds the Find and Replace commands, and shows their bar once one has run. */
export function FindBar(): ReactNode {
  const { stores, softKeyboard, hardwareKeyboard } = useApp();
  const { openFind, closeFind, updateQuery, selectMatch } = stores.find.getState();
  const editor = useEditor();
  const isReadOnly = useAppStore('openFiles', (state) => state.files[editor.fileId]?.isReadOnly);
  const isOpen = useAppStore('find', (state) => state.isOpen);
  const hasFocus = useAppStore('find', (state) => state.hasFocus);
  const query = useAppStore('find', (state) => state.query);
  const errorMessage = useAppStore('find', (state) => state.errorMessage);
  const [isExpanded, setIsExpanded] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isCompact = useIsEditorCompact();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH && isCompact;
  const focusInput = (): void => inputRef.current?.focus();

  function showBar(includesReplace: boolean): void {
    // An option that is on has to be visible, or it would hide matches for no apparent reason.
    setIsExpanded(includesReplace || hasSearchOption(query));
    openFind();
    focusInput();
  }

  function hideBar(): void {
    const isTyping = hardwareKeyboard.isConnected() || (softKeyboard.isOpen() && !isReadOnly);
    closeFind();
    // Android hides the keyboard when the focused field unmounts, so the editor requests it
    // afterwards.
    if (isTyping) requestAnimationFrame(editor.showKeyboard);
  }

  useKeyLayer({ 'Shift+Enter': () => selectMatch('previous') }, { isEnabled: hasFocus });
  useEditorCommands([
    {
      id: 'find',
      label: 'Find',
      icon: searchLine,
      shortcuts: ['Ctrl+F'],
      placement: 'menu',
      order: 10,
      runCommand: () => showBar(false),
    },
    {
      id: 'replace',
      label: 'Replace',
      icon: findReplaceLine,
      shortcuts: ['Ctrl+H'],
      placement: 'menu',
      order: 11,
      changesText: true,
      runCommand: () => showBar(true),
    },
    {
      id: 'findNext',
      label: 'Next match',
      icon: arrowDownLine,
      shortcuts: ['F3'],
      isEnabled: isOpen,
      runCommand: () => selectMatch('next'),
    },
    {
      id: 'findPrevious',
      label: 'Previous match',
      icon: arrowUpLine,
      shortcuts: ['Shift+F3'],
      isEnabled: isOpen,
      runCommand: () => selectMatch('previous'),
    },
    {
      id: 'closeFind',
      label: 'Close find',
      icon: closeLine,
      shortcuts: ['Escape'],
      isEnabled: isOpen,
      runCommand: hideBar,
    },
  ]);

  if (!isOpen) return null;
  return (
    <View className="gap-1 border-b border-border bg-surface py-1 pl-2">
      <View className={clsx('gap-1', isSingleRow && 'flex-row')}>
        <View className={clsx('flex-row items-center', isSingleRow && 'flex-1')}>
          <FindInput
            ref={inputRef}
            label="Find"
            isInvalid={errorMessage !== null}
            autoFocus
            selectTextOnFocus
            value={query.text}
            enterKeyHint="search"
            onChangeText={(text) => updateQuery({ text })}
            onSubmitEditing={() => selectMatch('next')}
          />
          {query.text !== '' && <MatchCount />}
          <IconButton
            icon={arrowUpLine}
            label="Previous match"
            isRepeatable
            onPress={() => selectMatch('previous')}
          />
          <IconButton
            icon={arrowDownLine}
            label="Next match"
            isRepeatable
            onPress={() => selectMatch('next')}
          />
          <IconButton
            icon={equalizerLine}
            label="Replace and options"
            isSelected={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          <IconButton icon={closeLine} label="Close find" onPress={hideBar} />
        </View>
        {isExpanded && (
          <View className={clsx(isSingleRow && 'w-82')}>
            <ReplaceControls
              isReadOnly={isReadOnly === true}
              isCompact={isCompact}
              onToggleOptions={focusInput}
            />
          </View>
        )}
      </View>
      {errorMessage !== null && (
        <Text role="alert" variant="caption" tone="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
