//! `POST /cards`.
