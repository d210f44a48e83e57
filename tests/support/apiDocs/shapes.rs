//! Shapes for the tests of the documentation converter.

mod hidden_path {
    use std::ops::Deref;

    /// A closed line through [`Corner`](crate::Corner) values, kept in a [`Vec`].
    ///
    /// # Winding order
    ///
    /// Corners run clockwise.
    pub struct Polygon {
        /// What a legend calls it.
        pub label: String,
        corners: Vec<crate::Corner>,
    }

    impl Polygon {
        /// The fewest corners that enclose an area.
        pub const MIN_CORNER_COUNT: usize = 3;

        /// Makes one with no corners.
        ///
        /// ```
        /// # use shapes::Polygon;
        /// let polygon = Polygon::new("two
        /// lines");
        ///
        /// assert_eq!(polygon.label, "two\nlines");
        /// ```
        pub fn new<Label>(label: Label) -> Self
        where
            Label: Into<String>,
        {
            Self { label: label.into(), corners: Vec::new() }
        }

        /// Counts the sides.
        #[deprecated(note = "use `len`")]
        pub fn count_sides(&self) -> usize {
            self.corners.len()
        }
    }

    impl Deref for Polygon {
        type Target = [crate::Corner];

        fn deref(&self) -> &Self::Target {
            &self.corners
        }
    }

    impl crate::Shape for Polygon {
        /// Is zero for now.
        fn area(&self) -> f64 {
            0.0
        }
    }
}

pub use hidden_path::Polygon;

/// How two sides meet.
pub enum Corner {
    /// In a point.
    Sharp,
    /// In an arc.
    Round { radius: f64 },
}

/// Anything with an area.
pub trait Shape {
    /// Measures the inside.
    fn area(&self) -> f64;

    /// Compares the area with zero.
    fn is_flat(&self) -> bool {
        self.area() == 0.0
    }
}

/// Units of length.
pub mod units {
    /// Millimeters in an inch.
    pub const INCH: f64 = 25.4;

    /// A length in millimeters.
    pub type Length = f64;

    /// Converts from inches.
    ///
    /// ```no_run
    /// # use shapes::units::convert;
    /// while convert(1.0) > 0.0 {}
    /// ```
    pub fn convert(inches: f64) -> Length {
        inches * INCH
    }
}

/// Makes a sharp corner.
#[macro_export]
macro_rules! sharp {
    () => {
        $crate::Corner::Sharp
    };
}
