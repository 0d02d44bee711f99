mod fixtures;
mod image;
mod limits;
mod rendering;
