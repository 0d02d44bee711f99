//! The colour table of an indexed image, which grows as anti-aliased edges need new blends.

use super::Color;

const CAPACITY: usize = 256;

/// Coverage is rounded to eighths, so one pair of colours adds at most 7 entries.
const COVERAGE_STEPS: usize = 8;

pub struct Palette {
    colors: Vec<Color>,
    /// Memoised results of `get_blend_index`, by foreground index, background index and step.
    blend_indexes: Vec<[[Option<u8>; COVERAGE_STEPS + 1]; CAPACITY]>,
}

impl Palette {
    /// Reserves the first entries for `solid_colors`, so that blends cannot displace them.
    pub fn new(solid_colors: impl IntoIterator<Item = Color>) -> Self {
        let mut palette = Self {
            colors: Vec::new(),
            blend_indexes: Vec::new(),
        };
        for color in solid_colors {
            palette.get_index(color);
        }
        palette.blend_indexes = vec![[[None; COVERAGE_STEPS + 1]; CAPACITY]; palette.colors.len()];
        palette
    }

    /// Returns the index of `color`, adding it if absent. A full palette returns its nearest entry.
    pub fn get_index(&mut self, color: Color) -> u8 {
        let index = match self.colors.iter().position(|entry| *entry == color) {
            Some(index) => index,
            None if self.colors.len() < CAPACITY => {
                self.colors.push(color);
                self.colors.len() - 1
            }
            None => (0..CAPACITY)
                .min_by_key(|index| self.colors[*index].measure_distance(color))
                .expect("CAPACITY is positive"),
        };
        index as u8
    }

    /// Returns the index of `foreground`, one of the solid colours, over `background`.
    #[inline]
    pub fn get_blend_index(&mut self, foreground: u8, background: u8, coverage: u8) -> u8 {
        let (foreground, background) = (usize::from(foreground), usize::from(background));
        let step = (usize::from(coverage) * COVERAGE_STEPS + 128) / 256;
        self.blend_indexes[foreground][background][step]
            .unwrap_or_else(|| self.add_blend(foreground, background, step))
    }

    #[cold]
    fn add_blend(&mut self, foreground: usize, background: usize, step: usize) -> u8 {
        let opacity = step as f32 / COVERAGE_STEPS as f32;
        let blend = self.colors[foreground].blend_over(self.colors[background], opacity);
        let index = self.get_index(blend);
        self.blend_indexes[foreground][background][step] = Some(index);
        index
    }

    /// Returns the entries as consecutive RGB bytes, the layout of a PNG `PLTE` chunk.
    pub fn to_bytes(&self) -> Vec<u8> {
        self.colors.iter().flat_map(|color| color.0).collect()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn half_coverage_blends_both_colors_equally() {
        let mut palette = Palette::new([Color([0, 0, 0]), Color([200, 100, 50])]);

        let index = palette.get_blend_index(1, 0, 128);

        assert_eq!(palette.colors[usize::from(index)], Color([100, 50, 25]));
    }

    #[test]
    fn full_palette_returns_the_nearest_entry() {
        let mut palette = Palette::new((0..=255).map(|level| Color([level; 3])));

        assert_eq!(palette.get_index(Color([90, 90, 93])), 90);
    }
}
