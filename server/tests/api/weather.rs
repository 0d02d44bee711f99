//! `GET /weather` and `GET /forecast`.
