//! Building blocks of custom garde rules.

pub fn require_condition(condition: bool, message: &'static str) -> garde::Result {
    if condition {
        Ok(())
    } else {
        Err(garde::Error::new(message))
    }
}

/// PostgreSQL cannot store U+0000 in text.
pub fn reject_nul(text: &str, _context: &()) -> garde::Result {
    require_condition(!text.contains('\0'), "contains U+0000")
}
