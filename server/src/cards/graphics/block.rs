//! The unit of layout: a measured display list that nests inside larger ones.

use cosmic_text::{Weight, fontdb};

use super::{Color, Icon};

#[derive(Clone, Default)]
pub struct Block {
    pub width: f32,
    pub height: f32,
    /// In painting order.
    pub(super) items: Vec<Item>,
}

#[derive(Clone)]
pub(super) struct Item {
    /// The shape's top-left corner, or a glyph's origin on the baseline.
    pub x: f32,
    pub y: f32,
    /// Multiplies every length of `shape`.
    pub scale: f32,
    pub color: Color,
    pub shape: Shape,
}

#[derive(Clone, Copy)]
pub(super) enum Shape {
    Rectangle {
        width: f32,
        height: f32,
        radius: f32,
    },
    Icon {
        icon: Icon,
        size: f32,
    },
    Glyph(Glyph),
}

#[derive(Clone, Copy)]
pub(super) struct Glyph {
    pub font_id: fontdb::ID,
    pub font_weight: Weight,
    pub font_size: f32,
    pub id: u16,
}

#[derive(Clone, Copy)]
enum Axis {
    Horizontal,
    Vertical,
}

impl Axis {
    /// Converts (x, y) to (main, cross) coordinates, or the reverse.
    fn orient_pair(self, first: f32, second: f32) -> (f32, f32) {
        match self {
            Self::Horizontal => (first, second),
            Self::Vertical => (second, first),
        }
    }
}

/// Alignment of children across the direction in which they are stacked.
#[derive(Clone, Copy)]
pub enum Align {
    Start,
    Center,
    End,
}

impl Align {
    pub(super) fn get_offset(self, free_space: f32) -> f32 {
        match self {
            Self::Start => 0.0,
            Self::Center => free_space / 2.0,
            Self::End => free_space,
        }
    }
}

impl Block {
    pub fn new(width: f32, height: f32) -> Self {
        Self {
            width,
            height,
            items: Vec::new(),
        }
    }

    pub fn from_rectangle(width: f32, height: f32, radius: f32, color: Color) -> Self {
        let mut block = Self::new(width, height);
        block.add_shape(
            0.0,
            0.0,
            Shape::Rectangle {
                width,
                height,
                radius,
            },
            color,
        );
        block
    }

    pub fn from_icon(icon: Icon, size: f32, color: Color) -> Self {
        let mut block = Self::new(size, size);
        block.add_shape(0.0, 0.0, Shape::Icon { icon, size }, color);
        block
    }

    pub fn stack_vertically(
        children: impl IntoIterator<Item = Self>,
        gap: f32,
        align: Align,
    ) -> Self {
        Self::stack_along(Axis::Vertical, children.into_iter().collect(), gap, align)
    }

    pub fn stack_horizontally(
        children: impl IntoIterator<Item = Self>,
        gap: f32,
        align: Align,
    ) -> Self {
        Self::stack_along(Axis::Horizontal, children.into_iter().collect(), gap, align)
    }

    /// A child of zero length along `axis` adds no `gap`.
    fn stack_along(axis: Axis, mut children: Vec<Self>, gap: f32, align: Align) -> Self {
        let get_main_length = |child: &Self| axis.orient_pair(child.width, child.height).0;
        let get_cross_length = |child: &Self| axis.orient_pair(child.width, child.height).1;
        children.retain(|child| get_main_length(child) > 0.0);
        let cross_length = children.iter().map(get_cross_length).fold(0.0, f32::max);

        let mut stack = Self::default();
        let mut start = 0.0;
        for child in children {
            let end = start + get_main_length(&child);
            let cross_offset = align.get_offset(cross_length - get_cross_length(&child));
            let (x, y) = axis.orient_pair(start, cross_offset);
            stack.add_child(x, y, child);
            (stack.width, stack.height) = axis.orient_pair(end, cross_length);
            start = end + gap;
        }
        stack
    }

    /// Puts `left` and `right` at the two ends of `width`, vertically centred.
    pub fn justify_pair(left: Self, right: Self, width: f32) -> Self {
        let spacer = Self::new(width - left.width - right.width, 0.0);
        Self::stack_horizontally([left, spacer, right], 0.0, Align::Center)
    }

    /// Paints `child` at (`x`, `y`) over the current content, without resizing this block.
    pub fn add_child(&mut self, x: f32, y: f32, child: Self) {
        self.items.extend(child.items.into_iter().map(|item| Item {
            x: item.x + x,
            y: item.y + y,
            ..item
        }));
    }

    pub(super) fn add_shape(&mut self, x: f32, y: f32, shape: Shape, color: Color) {
        self.items.push(Item {
            x,
            y,
            scale: 1.0,
            color,
            shape,
        });
    }

    pub fn center_in(self, width: f32, height: f32) -> Self {
        let mut parent = Self::new(width, height);
        parent.add_child(
            (width - self.width) / 2.0,
            (height - self.height) / 2.0,
            self,
        );
        parent
    }

    pub fn with_padding(self, horizontal: f32, vertical: f32) -> Self {
        let (width, height) = (self.width + 2.0 * horizontal, self.height + 2.0 * vertical);
        self.center_in(width, height)
    }

    /// Sets the width and leaves the content at the left edge.
    pub fn with_width(self, width: f32) -> Self {
        Self { width, ..self }
    }

    pub fn with_background(self, radius: f32, color: Color) -> Self {
        let mut background = Self::from_rectangle(self.width, self.height, radius, color);
        background.add_child(0.0, 0.0, self);
        background
    }

    pub fn with_scale(mut self, factor: f32) -> Self {
        self.width *= factor;
        self.height *= factor;
        for item in &mut self.items {
            item.x *= factor;
            item.y *= factor;
            item.scale *= factor;
        }
        self
    }
}
