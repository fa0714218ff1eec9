export function feelPress(): void {}

export function feelSuccess(): void {}
