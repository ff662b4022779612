import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../functions/domain/text.js';
import { rankWishItems } from '../../functions/domain/wishlist.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { RefusedEdits } from '../components/app/RefusedEdits.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { FloatingButton } from '../components/base/FloatingButton.js';
import { Column } from '../components/base/Layout.js';
import { CardList } from '../components/app/CardList.js';
import { WishCard } from '../components/wishlist/WishCard.js';
import { WishFormSheet } from '../components/wishlist/WishFormSheet.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { spacing } from '../styles/tokens.js';

const REQUIRED_PARTS = ['wishItems', 'members'];
const WISH_MUTATION_TYPES = ['createWish', 'deleteWish'];

function Wishlist({ view, onAdd }) {
  const { wishItems, votes, members, userId, mutations } = view;
  const rankedItems = useMemo(
    () => rankWishItems({ wishItems, votes, members, userId }),
    [wishItems, votes, members, userId],
  );
  const refusedMutations = mutations.filter(
    ({ type, refusal }) => refusal && WISH_MUTATION_TYPES.includes(type),
  );
  const refusedEdits = refusedMutations.length > 0 && (
    <Column style={styles.refusedEdits}>
      <RefusedEdits mutations={refusedMutations} />
    </Column>
  );

  if (rankedItems.length === 0) {
    return (
      <ScrollBody>
        {refusedEdits}
        <EmptyState
          icon="heart-outline"
          title="No ideas yet"
          message="Add places to see and things to eat. The favorites rise to the top."
        >
          <Button icon="add" title="Add idea" onPress={onAdd} />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <>
      <CardList
        hasFloatingButton
        data={rankedItems}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WishCard wishItem={item} />}
        ListHeaderComponent={refusedEdits || null}
      />
      <FloatingButton title="Add idea" onPress={onAdd} />
    </>
  );
}

export function WishlistScreen() {
  const view = useOpenTrip();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { trip, wishItems } = view;
  const missingPart = REQUIRED_PARTS.find((partName) => !view.hasLoaded(partName));
  const ideaCount = wishItems.length;

  return (
    <Screen
      title="Wishlist"
      subtitle={ideaCount > 0 ? `${trip.name} · ${formatCount(ideaCount, 'idea')}` : trip.name}
    >
      {missingPart ? (
        <LoadingState
          subject="the wishlist"
          error={view.getLoadError(missingPart)}
          cardHeights={[128, 128, 128]}
        />
      ) : (
        <Wishlist view={view} onAdd={() => setIsFormOpen(true)} />
      )}
      <WishFormSheet tripId={trip.id} isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  refusedEdits: { marginBottom: spacing.gap },
});
