// Package fake has stand-ins for the clock and the external services, for development and tests.
package fake
