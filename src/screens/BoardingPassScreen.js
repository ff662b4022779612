import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { IconButton } from '../components/base/IconButton.js';
import { Row } from '../components/base/Layout.js';
import { Text } from '../components/base/Text.js';
import { getPassName, listPasses } from '../components/boardingPass/passes.js';
import { PassPage } from '../components/boardingPass/PassPage.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { useScannerDisplay } from '../hooks/useScannerDisplay.js';
import { colors, MIN_TARGET_SIZE, paperColors } from '../styles/tokens.js';

function PageButton({ disabled, ...props }) {
  return (
    <IconButton
      disabled={disabled}
      color={disabled ? paperColors.border : paperColors.text}
      {...props}
    />
  );
}

function PassPager({ view, booking, onClose }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const passes = listPasses(view, booking);
  const showPage = (index) => pagerRef.current.scrollTo({ x: index * width });
  useScannerDisplay();

  return (
    <View style={[styles.sheet, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="dark" />
      <Row isSpread style={styles.header}>
        <Text variant="title" role="heading" color={paperColors.text}>
          {getPassName(booking)}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          size={28}
          color={paperColors.text}
          onPress={onClose}
        />
      </Row>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {passes.map((pass, index) => (
          <PassPage
            key={index}
            booking={booking}
            status={view.flightStatusesByBookingId[booking.id]}
            pass={pass}
          />
        ))}
      </ScrollView>
      <Row style={styles.pageControls}>
        {passes.length > 1 && (
          <>
            <PageButton
              icon="chevron-back"
              label="Previous traveler"
              disabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <Text variant="strong" color={paperColors.secondaryText}>
              {pageIndex + 1} of {passes.length}
            </Text>
            <PageButton
              icon="chevron-forward"
              label="Next traveler"
              disabled={pageIndex === passes.length - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </>
        )}
      </Row>
    </View>
  );
}

export function BoardingPassScreen({ navigation, route }) {
  const view = useOpenTrip();
  const booking = view.bookings.find(({ id }) => id === route.params.bookingId);
  if (booking?.barcodes?.length)
    return <PassPager view={view} booking={booking} onClose={() => navigation.goBack()} />;
  return (
    <Screen title="Boarding pass">
      <ScrollBody>
        <EmptyState
          icon="qr-code-outline"
          title="This pass is gone"
          message="Its booking was deleted. Forward or photograph the ticket to add it again."
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.white },
  header: { paddingLeft: 20, paddingRight: 8, paddingVertical: 8 },
  pageControls: { minHeight: MIN_TARGET_SIZE + 8, justifyContent: 'center' },
});
