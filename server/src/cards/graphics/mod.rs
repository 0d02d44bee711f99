//! Drawing primitives that know nothing about cards: measured text, shapes and PNG output.

mod block;
mod canvas;
mod color;
mod fonts;
mod icon;
mod palette;
mod rasterizer;
mod text;

pub use block::{Align, Block};
pub use color::Color;
pub use fonts::{FontCatalog, Fonts, Typeface};
pub use icon::Icon;
pub use rasterizer::Rasterizer;
pub use text::{Text, TextStyle};
