import { Redirect } from 'expo-router';
import { Image, View } from 'react-native';
import { formatCardText } from '../../domain/card-text.js';
import { useCardImage } from '../../hooks/use-card-image.js';
import { useDevice } from '../../providers/services-provider.jsx';
import { showErrorToast } from '../../services/toast.js';
import { useShareStore } from '../../store/share-store.js';
import { Notice } from '../feedback/notice.jsx';
import { Spinner } from '../feedback/spinner.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { Card, CARD_CLASS } from '../shared/card.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';

const PLACEHOLDER_ASPECT_RATIO = 4 / 5;

const showShareError = () => showErrorToast('Couldn’t open sharing. Try again.');

function ImagePreview({ title, image }) {
  return (
    <View className="grow justify-center gap-3">
      <View
        className={`w-full items-center justify-center gap-3 overflow-hidden ${CARD_CLASS}`}
        style={{ aspectRatio: image?.aspectRatio ?? PLACEHOLDER_ASPECT_RATIO }}
      >
        {image ? (
          <Image
            accessible
            accessibilityLabel={`Share card: ${title}`}
            source={{ uri: image.file.uri }}
            className="absolute inset-0"
          />
        ) : (
          <>
            <Spinner size={32} />
            <AppText tone="muted">Drawing your card…</AppText>
          </>
        )}
      </View>
      <AppText variant="caption" tone="muted" className="text-center">
        Dewsplit’s server draws this card and keeps nothing.
      </AppText>
    </View>
  );
}

function TextPreview({ text, isOffline }) {
  return (
    <>
      <Notice
        variant="warning"
        icon={isOffline ? 'cloud-off-outline' : 'image-off-outline'}
        title={isOffline ? 'You’re offline' : 'Couldn’t draw the card'}
        message="You can share the same numbers as plain text."
      />
      <Card>
        <AppText variant="paragraph" selectable tabIndex={0}>
          {text}
        </AppText>
      </Card>
    </>
  );
}

function SharePreview({ card }) {
  const { sharing } = useDevice();
  const { image, hasFailed, isOffline, retryFetch } = useCardImage(card);
  const text = formatCardText(card);
  const shareText = () => sharing.shareText(text).catch(showShareError);
  const shareImage = () => sharing.shareFile(image?.file).catch(showShareError);

  return (
    <Screen
      title="Share"
      leading={<BackButton />}
      footer={
        <ButtonRow>
          {hasFailed && !isOffline && (
            <Button label="Try again" icon="refresh" variant="secondary" onPress={retryFetch} />
          )}
          <Button
            label="Share as text"
            icon="text"
            variant={hasFailed ? 'primary' : 'secondary'}
            onPress={shareText}
          />
          {!hasFailed && (
            <Button
              label="Share image"
              icon="share-variant-outline"
              disabled={!image}
              onPress={shareImage}
            />
          )}
        </ButtonRow>
      }
    >
      <ScreenBody>
        {hasFailed ? (
          <TextPreview text={text} isOffline={isOffline} />
        ) : (
          <ImagePreview title={card.title} image={image} />
        )}
      </ScreenBody>
    </Screen>
  );
}

export function SharePreviewScreen() {
  const card = useShareStore((state) => state.card);
  return card ? <SharePreview card={card} /> : <Redirect href="/" />;
}
