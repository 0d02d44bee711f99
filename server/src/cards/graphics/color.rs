/// An opaque sRGB colour. The constants are the app's dark theme.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Color(pub [u8; 3]);

impl Color {
    pub const PAGE: Self = Self::from_hex(0x0c0f12);
    pub const PANEL: Self = Self::from_hex(0x14191d);
    pub const RAISED: Self = Self::from_hex(0x1f252a);
    pub const BORDER: Self = Self::from_hex(0x293138);
    pub const TEXT: Self = Self::from_hex(0xf5f7f8);
    pub const MUTED: Self = Self::from_hex(0x9ba8b3);
    pub const ACCENT: Self = Self::from_hex(0x9bd444);
    pub const ON_ACCENT: Self = Self::from_hex(0x10140c);
    pub const TINT: Self = Self::from_hex(0x1f2b18);
    pub const BLUE: Self = Self::from_hex(0x5cc2f2);
    pub const GREEN: Self = Self::from_hex(0x5fd3a5);
    pub const YELLOW: Self = Self::from_hex(0xf7c548);
    pub const ORANGE: Self = Self::from_hex(0xff9448);
    pub const RED: Self = Self::from_hex(0xff7070);

    const fn from_hex(hex: u32) -> Self {
        let [_, red, green, blue] = hex.to_be_bytes();
        Self([red, green, blue])
    }

    /// Composites this colour over `background` with an `opacity` in 0..=1.
    pub fn blend_over(self, background: Self, opacity: f32) -> Self {
        Self(std::array::from_fn(|channel| {
            let foreground = f32::from(self.0[channel]) * opacity;
            (foreground + f32::from(background.0[channel]) * (1.0 - opacity)).round() as u8
        }))
    }

    /// Returns the Manhattan distance to `other` in RGB space.
    pub fn measure_distance(self, other: Self) -> u32 {
        std::iter::zip(self.0, other.0)
            .map(|(left, right)| u32::from(left.abs_diff(right)))
            .sum()
    }
}
