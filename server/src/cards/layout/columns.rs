use std::ops::Range;

/// Splits `heights` into at most `column_count` non-empty index ranges of similar total.
pub fn split_evenly(heights: &[f32], column_count: usize) -> Vec<Range<usize>> {
    let mut ranges = Vec::new();
    let mut start = 0;
    while start < heights.len() {
        let remaining_columns = column_count - ranges.len();
        let target_height = heights[start..].iter().sum::<f32>() / remaining_columns as f32;
        let mut end = start + 1;
        let mut column_height = heights[start];
        // An item belongs to the column that contains its midpoint.
        while end < heights.len() && column_height + heights[end] / 2.0 <= target_height {
            column_height += heights[end];
            end += 1;
        }
        ranges.push(start..end);
        start = end;
    }
    ranges
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn earlier_column_takes_the_odd_item() {
        assert_eq!(split_evenly(&[10.0; 5], 2), [0..3, 3..5]);
    }

    #[test]
    fn column_with_a_tall_item_takes_fewer_items() {
        assert_eq!(split_evenly(&[30.0, 10.0, 10.0, 10.0], 2), [0..1, 1..4]);
    }

    #[test]
    fn every_item_is_in_exactly_one_column() {
        for item_count in 1..=250 {
            let heights: Vec<_> = (0..item_count)
                .map(|index| (60 + index * 37 % 200) as f32)
                .collect();
            for column_count in 1..=8 {
                let indexes = split_evenly(&heights, column_count).into_iter().flatten();

                assert!(indexes.eq(0..item_count));
            }
        }
    }
}
