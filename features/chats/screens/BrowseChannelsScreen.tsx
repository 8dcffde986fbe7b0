import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { QueryState, SearchField } from '@/components/ui';
import { NAME_MAX_LENGTH } from '@/contract/fields';
import { useIsWide } from '@/theme';
import { ChannelRow } from '../components/ChannelRow';
import { ChatsSubscreen } from '../components/ChatsSubscreen';
import { useChannelSearch } from '../hooks/useChannelSearch';

export function BrowseChannelsScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const channelList = useChannelSearch(searchText.trim());

  return (
    <ChatsSubscreen title={t('chats.browse.title')}>
      <SearchField
        label={t('chats.browse.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={NAME_MAX_LENGTH}
        autoFocus={isWide}
      />
      <QueryState
        query={channelList}
        empty={{
          icon: 'hash',
          title: t(searchText ? 'ui.noMatches' : 'chats.browse.empty'),
          action: { label: t('chats.create.channel'), onPress: () => router.push('/chats/new-channel') },
        }}
      >
        {(channels) => (
          <FlatList
            data={channels}
            renderItem={({ item }) => <ChannelRow channel={item} />}
            onEndReached={channelList.loadMore}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryState>
    </ChatsSubscreen>
  );
}
