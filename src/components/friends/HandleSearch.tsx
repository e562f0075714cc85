import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearchHandle, type FriendList } from '../../hooks/friends/useFriends';
import { useCurrentUser } from '../../hooks/useSession';
import { handleSchema } from '../../schemas/account';
import { getErrorMessage } from '../../services/api/errorMessages';
import { spacing } from '../../theme';
import { Button, FieldError, SearchField, Text } from '../ui';
import { HandleMatch } from './HandleMatch';

export function HandleSearch({ friendList }: { friendList: FriendList }): ReactElement {
  const { handle: ownHandle } = useCurrentUser();
  const [text, setText] = useState('');
  const [validationMessage, setValidationMessage] = useState<string>();
  const searchMutation = useSearchHandle();

  function handleTextChange(newText: string): void {
    setText(newText);
    setValidationMessage(undefined);
    searchMutation.reset();
  }

  function submitSearch(): void {
    const { data: handle, error } = handleSchema.safeParse(text);
    setValidationMessage(error?.issues[0]?.message);
    if (handle) {
      searchMutation.mutate(handle);
    }
  }

  return (
    <View style={styles.search}>
      <View style={styles.form}>
        <View style={styles.field}>
          <SearchField
            label="Friend’s handle"
            value={text}
            onChangeText={handleTextChange}
            onSubmitEditing={submitSearch}
          />
        </View>
        <Button
          label="Find"
          size="small"
          isDisabled={searchMutation.isPending}
          onPress={submitSearch}
        />
      </View>
      <FieldError
        message={
          validationMessage ?? (searchMutation.error && getErrorMessage(searchMutation.error))
        }
      />
      {searchMutation.data?.user ? (
        <HandleMatch
          profile={searchMutation.data.user}
          friendList={friendList}
          onRequestSent={() => handleTextChange('')}
        />
      ) : (
        <Text
          aria-live="polite"
          variant="bodySmall"
          color={searchMutation.isSuccess ? 'ink' : 'secondary'}
        >
          {searchMutation.isSuccess
            ? `Nobody has the handle @${searchMutation.variables}. Check the spelling with your friend.`
            : `Handles must match exactly. Yours is @${ownHandle}.`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm },
  form: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
