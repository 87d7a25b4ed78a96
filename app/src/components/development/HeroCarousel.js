import { heroSlides } from "@new-homes/domain/pictures";
import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import useHasAppeared from "../../hooks/useHasAppeared";
import VideoPlayer from "../tours/VideoPlayer";
import Frosted from "../ui/Frosted";
import Picture from "../ui/Picture";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const FILL = { width: "100%", height: "100%" };

// Leaves upward drags to the page, and the screen's edge to iOS's swipe back.
const swipeSideways = (pan) =>
  pan.activeOffsetX([-12, 12]).failOffsetY([-12, 12]).hitSlop({ left: -24 });

const Dots = ({ count, index, onPress }) => (
  <Touchable
    aria-label={`Picture ${index + 1} of ${count}. Show the next`}
    className="h-[44px] justify-center"
    onPress={onPress}
  >
    <View className="flex-row gap-1.5 overflow-hidden rounded-full px-3 py-2">
      <Frosted tint="dark" />
      {Array.from({ length: count }, (_, dot) => (
        <View
          key={dot}
          className={`h-1.5 w-1.5 rounded-full ${dot === index ? "bg-paper" : "bg-white/50"}`}
        />
      ))}
    </View>
  </Touchable>
);

const SEE_THROUGH = { ...FILL, backgroundColor: "transparent" };

/** The development's pictures and hero video. The page's sheet covers the lowest 30 points. */
const HeroCarousel = ({ development, width, height, isActive }) => {
  const slides = useMemo(() => heroSlides(development), [development]);
  const [snappedTo, setSnappedTo] = useState(0);
  const carousel = useRef(null);
  const hasAppeared = useHasAppeared();
  const index = Math.min(snappedTo, slides.length - 1);
  if (slides.length === 0) return <Picture style={{ width, height }} />;

  const renderSlide = ({ item, index: slideIndex }) => (
    <View aria-hidden={slideIndex !== index} style={FILL}>
      {item.isVideo ? (
        <VideoPlayer
          isBackdrop
          url={item.url}
          label={item.title}
          isActive={isActive && slideIndex === index}
          style={FILL}
        />
      ) : (
        <Picture
          url={item.url}
          size="screen"
          label={item.title}
          style={slideIndex === 0 ? SEE_THROUGH : FILL}
        />
      )}
    </View>
  );

  return (
    <View className="bg-mist" style={{ width, height }}>
      {/* The carousel is slow to load, so it comes later, over a still of its first picture. */}
      {!slides[0].isVideo && (
        <Picture url={slides[0].url} size="screen" className="absolute inset-0" />
      )}
      {hasAppeared && (
        <Carousel
          ref={carousel}
          data={slides}
          keyExtractor={(slide) => slide.url}
          renderItem={renderSlide}
          renderWindowSize={3}
          loop={false}
          style={{ width, height }}
          onConfigurePanGesture={swipeSideways}
          onSnapToItem={setSnappedTo}
        />
      )}
      <View
        className="absolute inset-x-4 bottom-[32px] flex-row items-center justify-between"
        pointerEvents="box-none"
      >
        <View className="shrink overflow-hidden rounded-full">
          {slides[index].isCgi && (
            <>
              <Frosted tint="dark" />
              <Text variant="tag" tone="paper" className="px-2.5 py-1">
                Computer-generated
              </Text>
            </>
          )}
        </View>
        {hasAppeared && slides.length > 1 && (
          <Dots
            count={slides.length}
            index={index}
            onPress={() => carousel.current.scrollTo({ index: (index + 1) % slides.length })}
          />
        )}
      </View>
    </View>
  );
};

export default HeroCarousel;
