// Package staff authenticates support staff and records their actions in an audit log.
package staff

import "gorm.io/gorm"

// Service performs staff actions.
type Service struct {
	DB *gorm.DB
}
