//! Paints a block and encodes it as PNG.

use cosmic_text::{CacheKey, CacheKeyFlags, SwashCache, SwashContent, SwashImage};

use super::block::{Glyph, Item, Shape};
use super::canvas::Canvas;
use super::palette::Palette;
use super::{Block, Color, Fonts};

/// The most glyph bitmap memory that a rasterizer keeps between images.
const MAX_GLYPH_CACHE_BYTES: usize = 8 * 1024 * 1024;

pub struct Rasterizer {
    glyph_cache: SwashCache,
}

impl Rasterizer {
    pub fn new() -> Self {
        Self {
            glyph_cache: SwashCache::new(),
        }
    }

    pub fn render_png(
        &mut self,
        fonts: &mut Fonts,
        block: &Block,
        background: Color,
    ) -> Result<Vec<u8>, png::EncodingError> {
        let item_colors = block.items.iter().map(|item| item.color);
        let palette = Palette::new([background].into_iter().chain(item_colors));
        let mut canvas = Canvas::new(
            round_to_pixels(block.width),
            round_to_pixels(block.height),
            palette,
        );
        for item in &block.items {
            self.paint_item(fonts, &mut canvas, item);
        }
        if self.count_cached_bytes() > MAX_GLYPH_CACHE_BYTES {
            self.glyph_cache = SwashCache::new();
        }
        canvas.encode_png()
    }

    fn paint_item(&mut self, fonts: &mut Fonts, canvas: &mut Canvas, item: &Item) {
        // Whole-pixel positions need one bitmap per glyph, and identical bitmaps compress well.
        let (x, y) = (item.x.round() as i32, item.y.round() as i32);
        let scale_length = |length: f32| round_to_pixels(length * item.scale);
        match item.shape {
            Shape::Rectangle {
                width,
                height,
                radius,
            } => {
                let size = (scale_length(width), scale_length(height));
                canvas.fill_rounded_rectangle((x, y), size, scale_length(radius), item.color);
            }
            Shape::Icon { icon, size } => {
                let size = scale_length(size);
                canvas.fill_mask((x, y), &icon.rasterize(size as u32), size, item.color);
            }
            Shape::Glyph(glyph) => {
                if let Some(SwashImage {
                    placement, data, ..
                }) = self.get_glyph_mask(fonts, glyph, item.scale)
                {
                    let origin = (x + placement.left, y - placement.top);
                    canvas.fill_mask(origin, data, placement.width as usize, item.color);
                }
            }
        }
    }

    fn get_glyph_mask(
        &mut self,
        fonts: &mut Fonts,
        glyph: Glyph,
        scale: f32,
    ) -> Option<&SwashImage> {
        let (key, _, _) = CacheKey::new(
            glyph.font_id,
            glyph.id,
            glyph.font_size * scale,
            (0.0, 0.0),
            glyph.font_weight,
            CacheKeyFlags::DISABLE_HINTING,
        );
        let image = self.glyph_cache.get_image(&mut fonts.system, key).as_ref();
        image.filter(|image| image.content == SwashContent::Mask && image.placement.width > 0)
    }

    fn count_cached_bytes(&self) -> usize {
        let images = &self.glyph_cache.image_cache;
        let bitmap_bytes: usize = images
            .values()
            .flatten()
            .map(|image| image.data.len())
            .sum();
        bitmap_bytes + images.len() * size_of::<(CacheKey, SwashImage)>()
    }
}

fn round_to_pixels(length: f32) -> usize {
    length.round() as usize
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::cards::graphics::{FontCatalog, Text, TextStyle, Typeface};

    #[test]
    fn glyph_cache_stays_within_its_limit() {
        let mut fonts = Fonts::new(FontCatalog::load_bundled());
        let mut rasterizer = Rasterizer::new();
        // At this size the 26 bitmaps total about 15 MiB.
        let style = TextStyle::new(Typeface::Display, 1400.0, Color::TEXT);
        let alphabet = Text::shape(&mut fonts, "ABCDEFGHIJKLMNOPQRSTUVWXYZ", style).to_line();

        rasterizer
            .render_png(&mut fonts, &alphabet.with_width(1.0), Color::PAGE)
            .unwrap();

        assert!(rasterizer.count_cached_bytes() <= MAX_GLYPH_CACHE_BYTES);
    }
}
