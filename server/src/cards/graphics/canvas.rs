//! An indexed bitmap. At one byte per pixel, a quarter of RGBA's data is filled and compressed.

use std::ops::Range;

use resvg::tiny_skia::{FillRule, Mask, PathBuilder, Transform};

use super::Color;
use super::palette::Palette;

/// Level 1 is only about 10% faster, and its files are about 50% larger.
const DEFLATE_LEVEL: u8 = 2;

pub struct Canvas {
    width: usize,
    height: usize,
    pixels: Vec<u8>,
    palette: Palette,
}

impl Canvas {
    /// Creates a canvas filled with the first entry of `palette`.
    pub fn new(width: usize, height: usize, palette: Palette) -> Self {
        Self {
            width,
            height,
            pixels: vec![0; width * height],
            palette,
        }
    }

    /// Paints `color` through `coverage`, an alpha mask with rows of `mask_width` bytes.
    pub fn fill_mask(
        &mut self,
        (left, top): (i32, i32),
        coverage: &[u8],
        mask_width: usize,
        color: Color,
    ) {
        let foreground = self.palette.get_index(color);
        for (y, coverage_row) in (top..).zip(coverage.chunks_exact(mask_width)) {
            self.blend_span((left, y), coverage_row, foreground);
        }
    }

    /// Rasterises and blends only the corners. The rest is filled row by row.
    pub fn fill_rounded_rectangle(
        &mut self,
        (left, top): (i32, i32),
        (width, height): (usize, usize),
        radius: usize,
        color: Color,
    ) {
        let foreground = self.palette.get_index(color);
        let radius = radius.min(width / 2).min(height / 2);
        let circle = rasterize_circle(radius);
        for (y, row_index) in (top..).zip(0..height) {
            let edge_distance = row_index.min(height - 1 - row_index);
            let inset = if edge_distance < radius { radius } else { 0 };
            if inset > 0 {
                let circle_row = &circle[edge_distance * 2 * radius..][..2 * radius];
                let (left_corner, right_corner) = circle_row.split_at(radius);
                self.blend_span((left, y), left_corner, foreground);
                self.blend_span(
                    (left + (width - radius) as i32, y),
                    right_corner,
                    foreground,
                );
            }
            let span = self.clip_span((left + inset as i32, y), width - 2 * inset);
            self.pixels[span].fill(foreground);
        }
    }

    fn blend_span(&mut self, (left, y): (i32, i32), coverage: &[u8], foreground: u8) {
        let span = self.clip_span((left, y), coverage.len());
        let visible_coverage = coverage.iter().skip((-left).max(0) as usize);
        for (pixel, coverage) in self.pixels[span].iter_mut().zip(visible_coverage) {
            *pixel = self.palette.get_blend_index(foreground, *pixel, *coverage);
        }
    }

    /// Returns the indexes in `pixels` of the part of a horizontal span that is on the canvas.
    fn clip_span(&self, (left, y): (i32, i32), length: usize) -> Range<usize> {
        if !(0..self.height as i32).contains(&y) {
            return 0..0;
        }
        let get_index = |x: i32| y as usize * self.width + x.clamp(0, self.width as i32) as usize;
        get_index(left)..get_index(left + length as i32)
    }

    pub fn encode_png(&self) -> Result<Vec<u8>, png::EncodingError> {
        let mut bytes = Vec::new();
        let mut encoder = png::Encoder::new(&mut bytes, self.width as u32, self.height as u32);
        encoder.set_color(png::ColorType::Indexed);
        encoder.set_palette(self.palette.to_bytes());
        encoder.set_deflate_compression(png::DeflateCompression::Level(DEFLATE_LEVEL));
        encoder.set_filter(png::Filter::NoFilter);
        let mut writer = encoder.write_header()?;
        writer.write_image_data(&self.pixels)?;
        writer.finish()?;
        Ok(bytes)
    }
}

/// Returns the alpha mask of a circle, `2 * radius` bytes square.
fn rasterize_circle(radius: usize) -> Vec<u8> {
    let diameter = 2 * radius as u32;
    let Some(mut mask) = Mask::new(diameter, diameter) else {
        return Vec::new();
    };
    let center = radius as f32;
    let path = PathBuilder::from_circle(center, center, center).expect("radius is positive");
    mask.fill_path(&path, FillRule::Winding, true, Transform::identity());
    mask.take()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn mask_is_clipped_to_the_canvas() {
        let mut canvas = Canvas::new(2, 2, Palette::new([Color::PAGE, Color::TEXT]));

        canvas.fill_mask((-1, -1), &[255; 4], 2, Color::TEXT);
        canvas.fill_mask((1, 1), &[255; 4], 2, Color::TEXT);

        assert_eq!(canvas.pixels, [1, 0, 0, 1]);
    }
}
