// Package money calculates with and formats amounts in integer baisa.
package money

import "fmt"

// Currency is the ISO 4217 code of every amount.
const Currency = "OMR"

const baisaPerRial = 1000

// CalculatePercent returns percent of a non-negative amount, rounded half up to a baisa.
func CalculatePercent(amount int64, percent int) int64 {
	return (amount*int64(percent) + 50) / 100
}

// Format returns a non-negative amount in rials with three decimals: 105000 becomes "105.000".
func Format(amount int64) string {
	return fmt.Sprintf("%d.%03d", amount/baisaPerRial, amount%baisaPerRial)
}
