import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Icon } from '@/components/text/Icon';

import { AppTextInput } from './AppTextInput';

type SearchFieldProps = { label: string; query: string; onChange: (query: string) => void };

export const SearchField = ({ label, query, onChange }: SearchFieldProps): ReactElement => (
  <View className="shrink grow flex-row items-center gap-2 rounded-full bg-surface pl-3.5">
    <Icon name="search" size={20} color="textTertiary" />
    <AppTextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={query}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      className="w-10 grow px-0"
      onChangeText={onChange}
    />
    {query !== '' && <IconButton icon="clear" label="Clear search" onPress={() => onChange('')} />}
  </View>
);
