import { listCrateNames } from './listCrateNames';

test.each([
  ['use rand::Rng;', ['rand']],
  ['extern crate trpl;', ['trpl']],
  ['#[tokio::main]\nasync fn main() { serde_json::json!(1); }', ['tokio', 'serde_json']],
  ['use anyhow::{anyhow, Result};', ['anyhow']],
  ['use std::{fmt, io::{self, Read}};\nio::stdin(); fmt::Error;', []],
  ['mod shapes {}\nuse shapes::Circle;', []],
  ['i32::MAX; size_of::<u8>(); text.parse::<u8>();', []],
  ['// rand::random()\n"regex::Regex";', []],
])('%j names %j', (code, expected) => {
  expect(listCrateNames(code)).toEqual(expected);
});
