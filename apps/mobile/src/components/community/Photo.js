import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { buildImageSource } from '../../api/media';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { radii, roundCorners } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';

const CROPPED_FRAME = { minAspectRatio: 0.8, maxAspectRatio: 2, contentFit: 'cover' };
const FULL_FRAME = { minAspectRatio: 0.45, maxAspectRatio: 4, contentFit: 'contain' };

/** Reserves the space for `size`, so that a list does not jump when the photo has loaded. */
export function Photo({ source, size, label, isCropped = true }) {
  const styles = useStyles();
  const { minAspectRatio, maxAspectRatio, contentFit } = isCropped ? CROPPED_FRAME : FULL_FRAME;
  const aspectRatio = clamp(size.width / size.height, minAspectRatio, maxAspectRatio);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Icon name="image-outline" color="controlOutline" size={32} />
      <Image
        accessible
        accessibilityLabel={label}
        source={source}
        recyclingKey={source.uri}
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function PostPhoto({ image, isCropped }) {
  const { apiUrl } = useServices();
  const { token } = useAccount();
  const source = buildImageSource({ apiUrl, token, key: image.key });
  return <Photo source={source} size={image} label="Photo in this post" isCropped={isCropped} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    ...roundCorners(radii.control),
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
