use resvg::tiny_skia::{Mask, MaskType, Pixmap, Transform};
use resvg::usvg::{Options, Resolvers, Tree};

/// A square, single-colour SVG.
#[derive(Clone, Copy)]
pub struct Icon(&'static str);

impl Icon {
    pub const CHECK: Self = Self(include_str!("../../../assets/cards/check.svg"));
    pub const FLAME: Self = Self(include_str!("../../../assets/cards/flame.svg"));
    pub const MARK: Self = Self(include_str!("../../../assets/cards/mark.svg"));
    pub const SNOWFLAKE: Self = Self(include_str!("../../../assets/cards/snowflake.svg"));
    pub const TROPHY: Self = Self(include_str!("../../../assets/cards/trophy.svg"));
    pub const WARNING: Self = Self(include_str!("../../../assets/cards/warning.svg"));

    /// Returns the icon's alpha mask, `size` bytes square.
    pub(super) fn rasterize(self, size: u32) -> Vec<u8> {
        let tree = Tree::from_str(self.0, &Options::default(), &Resolvers::default())
            .expect("bundled icon is valid SVG");
        let mut pixmap = Pixmap::new(size, size).expect("size is positive");
        let scale = size as f32 / tree.size().width();
        resvg::render(
            &tree,
            Transform::from_scale(scale, scale),
            &mut pixmap.as_mut(),
        );
        Mask::from_pixmap(pixmap.as_ref(), MaskType::Alpha).take()
    }
}
